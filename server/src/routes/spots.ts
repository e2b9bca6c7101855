import {
  historyQuery,
  idSchema,
  mapReply,
  newSpotRequest,
  postedReply,
  revisitRequest,
  spotDetailReply,
  spotPage,
  spotsQuery,
  updatePage,
} from '@tidyround/core';
import { z } from 'zod';
import { placeSpot, revisitSpot } from '../services/historyPosts';
import { readHistory, readSpot } from '../services/historyReads';
import { readMap } from '../services/map';
import type { Posted } from '../services/postOnce';
import { readNearby, readRegion } from '../services/spotLists';
import { jsonText, withStatus } from './answers';
import { route } from './route';

const spotPath = z.object({ id: idSchema });

const answerPost = ({ reply, isRepeat }: Posted) => withStatus(isRepeat ? 200 : 201, reply);

export const spotRoutes = [
  route({
    method: 'get',
    path: '/spots',
    summary: 'Find spots: on the map, near a point or in a region',
    access: 'member',
    query: spotsQuery,
    reply: z.union([spotPage, mapReply]),
    handle({ context, user, query }) {
      const { bbox, near, region = '' } = query;
      if (bbox) return readMap(context, bbox).then(jsonText);
      if (near) return readNearby(context, user, near, query).then(jsonText);
      return readRegion(context, user, region, query).then(jsonText);
    },
  }),
  route({
    method: 'post',
    path: '/spots',
    summary: 'Place a spot. A repeated id gives the first result, with 200',
    access: 'member',
    body: newSpotRequest,
    reply: postedReply,
    statuses: [201, 200],
    refusals: {
      409: ['duplicate_spot', 'id_taken'],
      410: ['deleted'],
      422: ['outside_regions', 'unknown_photo'],
    },
    handle: ({ context, user, body }) => placeSpot(context, user, body).then(answerPost),
  }),
  route({
    method: 'get',
    path: '/spots/:id',
    summary: 'Read a spot with the newest page of its history',
    access: 'member',
    params: spotPath,
    reply: spotDetailReply,
    refusals: { 404: ['not_found'] },
    handle: ({ context, user, params }) => readSpot(context, user, params.id).then(jsonText),
  }),
  route({
    method: 'get',
    path: '/spots/:id/updates',
    summary: "Page through a spot's history, newest observed first",
    access: 'member',
    params: spotPath,
    query: historyQuery,
    reply: updatePage,
    refusals: { 404: ['not_found'] },
    handle: ({ context, user, params, query }) =>
      readHistory(context, user, params.id, query).then(jsonText),
  }),
  route({
    method: 'post',
    path: '/spots/:id/updates',
    summary: 'Add an update. A repeated id gives the first result, with 200',
    access: 'member',
    params: spotPath,
    body: revisitRequest,
    reply: postedReply,
    statuses: [201, 200],
    refusals: { 404: ['not_found'], 409: ['id_taken'], 410: ['deleted'], 422: ['unknown_photo'] },
    handle: ({ context, user, params, body }) =>
      revisitSpot(context, user, params.id, body).then(answerPost),
  }),
];
