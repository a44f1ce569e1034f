import { write, type Feature } from '#platform/features/index';
import { presentCompany } from './present-company';
import { updateCompany } from './update-company';

export { createCompany, type NewCompany } from './create-company';
export { describeCompany } from './describe-company';
export { setContractStatus } from './set-contract-status';
export { presentCompany };

export const companyFeature: Feature = {
  routes: {
    'GET /company': async (context) => presentCompany(context),
    'PATCH /company': write(updateCompany),
  },
};
