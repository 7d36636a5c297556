export const polls = {
  errors: {},
};
