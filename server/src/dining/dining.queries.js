const RESTAURANT_COLUMNS = `id, name, hours_text AS "hoursText", image_url AS "imageUrl",
  weekly_hours AS "weeklyHours", menu_updated_at AS "menuUpdatedAt"`;

export async function listRestaurants(db) {
  const { rows } = await db.query(
    `SELECT ${RESTAURANT_COLUMNS} FROM restaurants ORDER BY sort_order`,
  );
  return rows;
}

export async function findRestaurant(db, id) {
  const { rows } = await db.query(`SELECT ${RESTAURANT_COLUMNS} FROM restaurants WHERE id = $1`, [
    id,
  ]);
  return rows[0];
}

export async function saveRestaurant(db, restaurant) {
  const { id, name, hoursText, imageUrl, weeklyHours, menuUpdatedAt } = restaurant;
  await db.query(
    `INSERT INTO restaurants (id, name, hours_text, image_url, weekly_hours, menu_updated_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE
     SET name = $2, hours_text = $3, image_url = $4, weekly_hours = $5, menu_updated_at = $6`,
    [id, name, hoursText, imageUrl, weeklyHours && JSON.stringify(weeklyHours), menuUpdatedAt],
  );
}

export async function deleteRestaurant(db, id) {
  await db.query('DELETE FROM restaurants WHERE id = $1', [id]);
}

export async function markMenuUpdated(db, restaurantId, now) {
  await db.query(
    'UPDATE restaurants SET menu_updated_at = $2 WHERE id = $1 AND menu_updated_at <> $2',
    [restaurantId, now],
  );
}

/**
 * One restaurant's items, or all. Section names are case-insensitive: a section's items are
 * adjacent, and its first item gives it its position and spelling.
 */
export async function listMenuItems(db, restaurantId = null) {
  const { rows } = await db.query(
    `SELECT item.id, restaurant_id AS "restaurantId",
            first_value(section) OVER section_items AS section, item.name, description,
            price_text AS "priceText", dietary_tags AS "dietaryTags"
     FROM menu_items AS item JOIN restaurants ON restaurants.id = restaurant_id
     WHERE $1::text IS NULL OR restaurant_id = $1
     WINDOW section_items AS (PARTITION BY restaurant_id, lower(section) ORDER BY item.sort_order)
     ORDER BY restaurants.sort_order, min(item.sort_order) OVER section_items, item.sort_order`,
    [restaurantId],
  );
  return rows;
}

/** Resolves to whether the row was inserted or changed. */
export async function saveMenuItem(db, item) {
  const { id, restaurantId, section, name, description, priceText, dietaryTags } = item;
  const { rowCount } = await db.query(
    `INSERT INTO menu_items AS item
       (id, restaurant_id, section, name, description, price_text, dietary_tags)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
     SET restaurant_id = $2, section = $3, name = $4, description = $5, price_text = $6,
         dietary_tags = $7
     WHERE (item.restaurant_id, item.section, item.name, item.description, item.price_text,
            item.dietary_tags) <> ($2, $3, $4, $5, $6, $7)`,
    [id, restaurantId, section, name, description, priceText, dietaryTags],
  );
  return rowCount > 0;
}

export async function deleteMenuItems(db, ids) {
  await db.query('DELETE FROM menu_items WHERE id = ANY($1)', [ids]);
}
