import { rpc } from './core/calls';
import { patchPart } from './core/replies';

/** `changes` is keyed by the columns of `centre`; the others keep their value. */
export const updateCentre = async (changes, write) => {
  const centre = await rpc('update_centre', { p_changes: changes, p_was: write.was });
  patchPart(write.cache, ['home'], 'centre', centre);
  return centre;
};
