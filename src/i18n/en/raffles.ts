export const raffles = {
  errors: {},
};
