import { sql } from "drizzle-orm";
import type { Queryable } from "../common/database";

/** Copies the user's edits from each key to its value, where that row has none of its own. */
export async function copyUserEdits(
  tx: Queryable,
  targetsBySource: Map<{ id: string }, { id: string }>,
): Promise<void> {
  if (targetsBySource.size === 0) return;
  const sourceIds = [...targetsBySource.keys()].map((row) => row.id);
  const targetIds = [...targetsBySource.values()].map((row) => row.id);
  await tx.execute(sql`
    update transactions as target set
      user_date = coalesce(target.user_date, source.user_date),
      user_amount = coalesce(target.user_amount, source.user_amount),
      user_description = coalesce(target.user_description, source.user_description),
      user_category_id = coalesce(target.user_category_id, source.user_category_id),
      user_subcategory_id = case
        when target.user_category_id is null then source.user_subcategory_id
        else target.user_subcategory_id
      end,
      user_search_text = target.user_search_text || ' ' || source.user_search_text,
      memo = coalesce(nullif(target.memo, ''), source.memo),
      excluded = target.excluded or source.excluded
    from unnest(${sql.param(sourceIds)}::uuid[], ${sql.param(targetIds)}::uuid[])
      as pair(source_id, target_id)
    join transactions as source on source.id = pair.source_id
    where target.id = pair.target_id`);
}
