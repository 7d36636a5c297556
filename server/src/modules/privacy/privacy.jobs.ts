import { defineJobHandler } from '../../jobs/job.ts';
import { deleteRowsByUserId } from './deletion.repository.ts';
import { deleteLateRowsJobType, deleteUploads, deleteUploadsJobType } from './deletion.service.ts';

export const privacyJobHandlers = [
  defineJobHandler(deleteUploadsJobType, (context, { uploaderId }) => deleteUploads(context, uploaderId)),
  defineJobHandler(deleteLateRowsJobType, ({ database }, { deletedUserId }) =>
    deleteRowsByUserId(database, deletedUserId),
  ),
];
