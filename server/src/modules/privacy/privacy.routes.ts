import { defineEndpoint } from '../../http/endpoint.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { getCompanySettings, updateCompanySettings } from './company-settings.service.ts';
import { exportOwnData } from './data-export.service.ts';
import { deleteAccount } from './deletion.service.ts';
import { companySettingsSchema, dataExportSchema, updateCompanySettingsSchema } from './privacy.schemas.ts';

export const privacyEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/company-settings',
    operationId: 'getCompanySettings',
    summary: "Get the company's terms, privacy policy and contact address",
    role: 'member',
    response: companySettingsSchema,
    handle: getCompanySettings,
  }),
  defineEndpoint({
    method: 'patch',
    path: '/admin/company-settings',
    operationId: 'updateCompanySettings',
    summary: "Set the company's terms, privacy policy and contact address",
    role: 'superadmin',
    body: updateCompanySettingsSchema,
    response: companySettingsSchema,
    handle: (context, { body }) => updateCompanySettings(context, body),
  }),
  defineEndpoint({
    method: 'post',
    path: '/me/data-export',
    operationId: 'exportOwnData',
    summary: 'Export everything that is stored about the signed-in member',
    role: 'member',
    response: dataExportSchema,
    isTransactional: false,
    handle: exportOwnData,
  }),
  defineEndpoint({
    method: 'delete',
    path: '/me',
    operationId: 'deleteOwnAccount',
    summary: "Delete the signed-in member's account",
    role: 'member',
    handle: (context) => deleteAccount(context, context.actor.id),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/admin/users/:id',
    operationId: 'deleteUser',
    summary: "Delete a member's account",
    role: 'superadmin',
    params: idParamsSchema,
    handle: (context, { params }) => deleteAccount(context, params.id),
  }),
];
