import { createHash } from 'node:crypto';
import { createReceipt, refreshCase } from './cases';
import { createFieldProblem, Problem, validateBody } from './problem';

const OWNER_ENTITIES = ['document', 'signatureRequest', 'caseEvent'];

function parseFields({ lat, lon, signedPaper, ...textFields }) {
  return {
    ...textFields,
    lat: lat && Number(lat),
    lon: lon && Number(lon),
    signedPaper: signedPaper && signedPaper === 'true',
  };
}

/** The fake does not decode images: it reports no real size, and a thumbnail is the photo itself. */
export function createPhotoRoutes(store) {
  function checkOwner({ id, ownerId, signedPaper }) {
    const owner = OWNER_ENTITIES.map(entity =>
      store.find(entity, ownerId),
    ).find(Boolean);
    if (
      !owner ||
      !(signedPaper || owner.photos?.some(photo => photo.id === id))
    ) {
      throw createFieldProblem('ownerId');
    }
  }

  function uploadPhoto({ officer, body: { file: bytes, ...textFields } }) {
    const fields = parseFields(textFields);
    validateBody('PhotoFields', fields);
    if (createHash('sha256').update(bytes).digest('hex') !== fields.sha256) {
      throw new Problem(422, 'photo_hash_mismatch');
    }
    return store.createOnce('photo', officer, fields, () => {
      store.get('property', fields.propertyId, 'propertyId');
      if (fields.ownerType !== 'property') {
        checkOwner(fields);
      }
      const photo = {
        ...fields,
        ...createReceipt(store, officer),
        url: `/photos/${fields.id}/image`,
        width: 1,
        height: 1,
        byteCount: bytes.length,
      };
      store.put('photo', photo, { ownerId: officer.id });
      store.put('image', bytes, {
        id: `image-${fields.id}`,
        ownerId: 'nobody',
      });
      refreshCase(store, fields.propertyId);
    });
  }

  function getImage({ id }) {
    return new Response(store.get('image', `image-${id}`), {
      headers: { 'Content-Type': 'image/jpeg' },
    });
  }

  return [
    { route: 'POST /photos', status: 201, handle: uploadPhoto },
    { route: 'GET /photos/{id}/image', handle: getImage },
    { route: 'GET /photos/{id}/thumbnail', handle: getImage },
  ];
}
