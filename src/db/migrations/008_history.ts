export const HISTORY = `
CREATE INDEX rides_by_type ON rides (type, start_at, id);
-- With the distance in it, each bike's total is summed without reading a ride.
CREATE INDEX rides_by_bike ON rides (bike_id, start_at, id, distance_m)
`;
