import { boundsAround } from '@tidyround/core';
import L from 'leaflet';
import { useEffect, useId, useState } from 'react';
import { createPortal } from 'react-dom';
import { TOWN } from '../../demo/town';
import { toLeaflet, type View } from './view';

export const STREET_NAMES_FROM_ZOOM = 14;

const AREA = toLeaflet(boundsAround(TOWN.centre, TOWN.radiusM));
const joined = (ways: readonly { path: string }[]) => ways.map(way => way.path).join('');
const ROADS = joined([...TOWN.mainRoads, ...TOWN.streets]);

/** The demo town's streets. Lengths are in metres, and `pixel` is one screen pixel's. */
export function TownPlan({ view: { map, zoom } }: { view: View }) {
  const id = useId();
  const [svg] = useState(() => L.SVG.create('svg'));
  useEffect(() => {
    const { radiusM } = TOWN;
    svg.setAttribute('viewBox', [-radiusM, -radiusM, 2 * radiusM, 2 * radiusM].join(' '));
    svg.setAttribute('aria-hidden', 'true');
    const overlay = L.svgOverlay(svg, AREA, { pane: 'plan', className: 'plan' }).addTo(map);
    return () => {
      overlay.remove();
    };
  }, [map, svg]);

  if (!map.getBounds().pad(1).intersects(AREA)) return null;

  const widthPx =
    map.project(AREA.getNorthEast(), zoom).x - map.project(AREA.getNorthWest(), zoom).x;
  const pixel = (2 * TOWN.radiusM) / widthPx;

  return createPortal(
    <>
      <path
        className="houses"
        d={joined(TOWN.streets)}
        strokeWidth={74}
        strokeDasharray="26 7 15 7 40 9 18 14"
      />
      <path className="verge" d={ROADS + TOWN.railway} strokeWidth={38} />
      <path className="green" d={joined(TOWN.greens)} strokeWidth={20} />
      <path className="bank" d={TOWN.river.path} strokeWidth={90} />
      <path className="river" d={TOWN.river.path} strokeWidth={42} />
      <path className="railway" d={TOWN.railway} strokeWidth={6} strokeDasharray="36 14" />
      <path className="kerb" d={ROADS} strokeWidth={17} />
      <path className="street" d={ROADS} strokeWidth={14} />
      <path className="main-road" d={joined(TOWN.mainRoads)} strokeWidth={20} />
      {zoom >= STREET_NAMES_FROM_ZOOM && (
        <g fontSize={10.5 * pixel} strokeWidth={3 * pixel}>
          {[TOWN.river, ...TOWN.mainRoads, ...TOWN.streets].map(({ name, path }, index) => (
            <g key={name}>
              <path id={id + index} d={path} />
              <text>
                <textPath
                  href={`#${id}${index}`}
                  startOffset={index > TOWN.mainRoads.length ? '74%' : '63%'}
                >
                  {name}
                </textPath>
              </text>
            </g>
          ))}
          {TOWN.greens.map(({ name, x, y }) => (
            <text key={name} x={x} y={y} fontStyle="italic">
              {name}
            </text>
          ))}
        </g>
      )}
    </>,
    svg,
  );
}
