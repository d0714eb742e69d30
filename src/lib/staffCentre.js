import { rpc } from './core/calls';

/** `changes` is keyed by the columns of `centre`; the others keep their value. */
export const updateCentre = (changes) => rpc('update_centre', { p_changes: changes });
