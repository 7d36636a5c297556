import { defineJobHandler } from '../../jobs/job.ts';
import { deleteUploads, deleteUploadsJobType } from './deletion.service.ts';

export const privacyJobHandlers = [
  defineJobHandler(deleteUploadsJobType, (context, { uploaderId }) => deleteUploads(context, uploaderId)),
];
