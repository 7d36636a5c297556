import { defineJobHandler } from '../../jobs/job.ts';
import { fillLinkCard, linkCardJobType } from './link-cards.service.ts';

export const postJobHandlers = [defineJobHandler(linkCardJobType, fillLinkCard)];
