export const HISTORY = `
CREATE INDEX rides_by_type ON rides (type, start_at, id);
CREATE INDEX rides_by_bike ON rides (bike_id, start_at, id)
`;
