export const points = {
  errors: {},
};
