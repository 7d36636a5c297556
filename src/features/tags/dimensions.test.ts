import type { Tag } from '@/api/tags.api';
import { groupTagsByDimension } from './dimensions';

const SAO_PAULO: Tag = { id: 'sao-paulo', name: 'São Paulo', dimension: 'region' };
const SALES: Tag = { id: 'sales', name: 'Sales', dimension: 'sector' };

describe('groupTagsByDimension', () => {
  it.each(['sao', 'SÃO ', 'paulo'])('matches São Paulo to the search text "%s"', (searchText) => {
    expect(groupTagsByDimension([SAO_PAULO, SALES], searchText)).toEqual([
      { dimension: 'region', tags: [SAO_PAULO] },
    ]);
  });
});
