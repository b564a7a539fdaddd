import { createPathData, projectPoint } from './mapProjection';

const MAJOR_HIGHWAYS = ['primary', 'secondary'];

function readTags(element) {
  return Object.fromEntries(
    [...element.querySelectorAll('tag')].map(tag => [
      tag.getAttribute('k'),
      tag.getAttribute('v'),
    ]),
  );
}

async function fetchTown() {
  const response = await fetch('/town/port-lumiere.osm');
  const osm = new DOMParser().parseFromString(
    await response.text(),
    'text/xml',
  );
  const nodes = new Map(
    [...osm.querySelectorAll('node')].map(node => [
      node.id,
      {
        ...projectPoint({
          lat: Number(node.getAttribute('lat')),
          lon: Number(node.getAttribute('lon')),
        }),
        tags: readTags(node),
      },
    ]),
  );
  const ways = [...osm.querySelectorAll('way')].map(way => {
    const points = [...way.querySelectorAll('nd')].map(nd =>
      nodes.get(nd.getAttribute('ref')),
    );
    // A name follows its path, so a path that runs east keeps the name upright.
    const runsEast = points[0].x <= points.at(-1).x;
    return {
      id: way.id,
      tags: readTags(way),
      pathData: createPathData(runsEast ? points : points.toReversed()),
    };
  });
  const joinPaths = isIncluded =>
    ways
      .filter(way => isIncluded(way.tags))
      .map(way => way.pathData)
      .join('');
  return {
    water: joinPaths(tags => tags.natural === 'water'),
    parks: joinPaths(tags => tags.leisure === 'park'),
    minorRoads: joinPaths(tags => tags.highway),
    majorRoads: joinPaths(tags => MAJOR_HIGHWAYS.includes(tags.highway)),
    houses: [...nodes.values()]
      .filter(node => node.tags['addr:housenumber'])
      .map(({ x, y }) => `M${x - 6} ${y - 6}h12v12h-12z`)
      .join(''),
    namedRoads: ways.filter(
      ({ tags }) => tags.highway && tags.name && !tags.junction,
    ),
  };
}

let townPromise;

/** Resolves to the demo town as SVG path data, in world units. */
export function loadTown() {
  townPromise ??= fetchTown();
  return townPromise;
}
