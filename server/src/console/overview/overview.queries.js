export async function countContent(db) {
  const { rows } = await db.query(`
    SELECT (SELECT count(*) FROM promotions)::integer AS "promotionCount",
           (SELECT count(*) FROM events)::integer AS "eventCount",
           (SELECT count(*) FROM menu_items)::integer AS "menuItemCount",
           (SELECT count(*) FROM tips)::integer AS "tipCount"`);
  return rows[0];
}
