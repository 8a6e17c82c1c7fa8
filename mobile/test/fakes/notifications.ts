export const reset = () => undefined;
