import { boundsParam } from '@tidyround/core';
import express, { type RequestHandler } from 'express';
import type { Queryable } from '../server/src/db/pool';
import type { CaughtMail } from './mailCatcher';

export interface TestLogin {
  email: string;
  about: string;
}

export interface PanelData {
  logins: readonly TestLogin[];
  /** Newest first. */
  inbox: CaughtMail[];
}

interface HostParts {
  api: RequestHandler;
  db: Queryable;
  /** Serves the preview's own page and scripts. */
  pages: RequestHandler;
  mails?: readonly CaughtMail[];
  logins?: readonly TestLogin[];
}

const MAILS_SHOWN = 5;

const SHAPES_IN_VIEW = `
  SELECT ST_AsGeoJSON(ST_Simplify(ST_ClipByBox2D(polygon, view), $5, true), 6)::json AS shape
  FROM regions, ST_MakeEnvelope($1, $2, $3, $4, 4326) AS view
  WHERE polygon && view`;

/** One origin for all that the browser needs, so the API needs no cross-origin rules. */
export function previewHost({ api, db, pages, mails = [], logins = [] }: HostParts) {
  return express()
    .use('/api', api)
    .get('/preview/panel', (_request, response) => {
      response.json({ logins, inbox: mails.slice(-MAILS_SHOWN).reverse() } satisfies PanelData);
    })
    .get('/preview/shapes', async (request, response) => {
      const { west, south, east, north } = boundsParam.parse(request.query.bbox);
      const aboutOnePixel = (east - west) / 1000;
      const { rows } = await db.query(SHAPES_IN_VIEW, [west, south, east, north, aboutOnePixel]);
      response.json(rows.map(row => row.shape));
    })
    .use(pages);
}
