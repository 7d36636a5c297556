export const rewards = {
  errors: {},
};
