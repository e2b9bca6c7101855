import { idSchema, pageQuery, spotPage } from '@tidyround/core';
import { z } from 'zod';
import { saveSpot, unsaveSpot } from '../services/saved';
import { readSaved } from '../services/spotLists';
import { jsonText } from './answers';
import { route } from './route';

const savedPath = z.object({ spotId: idSchema });

export const savedRoutes = [
  route({
    method: 'get',
    path: '/saved',
    summary: "List one's saved spots, longest unchecked first",
    access: 'member',
    query: pageQuery,
    reply: spotPage,
    handle: ({ context, user, query }) => readSaved(context, user, query.cursor).then(jsonText),
  }),
  route({
    method: 'put',
    path: '/saved/:spotId',
    summary: 'Save a spot',
    access: 'member',
    params: savedPath,
    refusals: { 404: ['not_found'] },
    handle: ({ context, user, params }) => saveSpot(context, user, params.spotId),
  }),
  route({
    method: 'delete',
    path: '/saved/:spotId',
    summary: 'Stop saving a spot',
    access: 'member',
    params: savedPath,
    handle: ({ context, user, params }) => unsaveSpot(context, user, params.spotId),
  }),
];
