import { memo, useId } from 'react';

export const MAP_COLORS = {
  light: {
    land: '#EBEAE4',
    water: '#B5D5EE',
    park: '#CDE5C2',
    house: '#DDDAD0',
    road: '#FFFFFF',
    name: '#6B6F76',
  },
  dark: {
    land: '#1D232B',
    water: '#0E2438',
    park: '#1C3325',
    house: '#272E38',
    road: '#39424F',
    name: '#A9B0BA',
  },
};

const MIN_SCALE_FOR_NAMES = 0.4;

/** The demo town, in world units. `scale` is in pixels per metre. */
export const TownLayer = memo(({ town, scale, colors }) => {
  const idPrefix = useId();
  return (
    <>
      <path d={town.water} fill={colors.water} />
      <path d={town.parks} fill={colors.park} />
      <path d={town.houses} fill={colors.house} />
      <g
        fill="none"
        stroke={colors.road}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <path d={town.minorRoads} strokeWidth={Math.max(12, 2 / scale)} />
        <path d={town.majorRoads} strokeWidth={Math.max(20, 4 / scale)} />
      </g>
      {scale >= MIN_SCALE_FOR_NAMES &&
        town.namedRoads.map(road => (
          <g
            key={road.id}
            fill={colors.name}
            fontSize={9.5 / scale}
            fontFamily="Roboto, sans-serif"
          >
            <path id={idPrefix + road.id} d={road.pathData} fill="none" />
            <text dy={3 / scale} textAnchor="middle">
              <textPath href={`#${idPrefix}${road.id}`} startOffset="50%">
                {road.tags.name}
              </textPath>
            </text>
          </g>
        ))}
    </>
  );
});
