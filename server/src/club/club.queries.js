export async function getClub(db) {
  const { rows } = await db.query(`
    SELECT name, time_zone AS "timeZone", address, phone, email,
           visitor_notes AS "visitorNotes", image_url AS "imageUrl",
           map_credit AS "mapCredit", version
    FROM club`);
  return rows[0];
}
