/** A phone moves the map by touch alone. */
export const frameHandlers = () => ({});
