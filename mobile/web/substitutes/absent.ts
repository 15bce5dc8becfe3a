export default undefined;
export const InteractionManager = undefined;
