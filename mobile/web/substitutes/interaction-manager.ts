export const InteractionManager = undefined;
