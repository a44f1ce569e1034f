export { askWhyRejected } from './ask-why-rejected';
export { useApprovalPlaces } from './places';
