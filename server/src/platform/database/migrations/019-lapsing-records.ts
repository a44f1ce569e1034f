// Finds the few open records that have lapsed without reading those of everyone at work.
export default /* sql */ `
create index attendance_lapsing on attendance_records (company_id, closes_at) where is_open;
`;
