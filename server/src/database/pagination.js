import { z } from 'zod';

const PAGE_SIZE = 30;

// The last row's time in milliseconds, and its id.
const CURSOR_PATTERN = /^(\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})?$/;

export const cursorSchema = z.string().regex(CURSOR_PATTERN, 'The cursor is not valid.').optional();

/**
 * Returns `{ rows, nextCursor }` for one page of `queryBuilder`, newest `timeColumn` first. Keyset pagination costs the
 * same on every page, and neither skips nor repeats a row when others are inserted.
 */
export async function loadPage(queryBuilder, { timeColumn, cursor }) {
    const timePath = `${queryBuilder.alias}.${timeColumn}`;
    const idPath = `${queryBuilder.alias}.id`;
    if (cursor) {
        const [timeMs, cursorId] = cursor.split('_');
        const cursorTime = new Date(Number(timeMs));
        queryBuilder.andWhere(`(${timePath}, ${idPath}) < (:cursorTime, :cursorId)`, { cursorTime, cursorId });
    }
    const fetchedRows = await queryBuilder
        .orderBy(timePath, 'DESC')
        .addOrderBy(idPath, 'DESC')
        .limit(PAGE_SIZE + 1)
        .getMany();
    const rows = fetchedRows.slice(0, PAGE_SIZE);
    const lastRow = rows.at(-1);
    const hasNextPage = fetchedRows.length > PAGE_SIZE;
    return { rows, nextCursor: hasNextPage ? `${lastRow[timeColumn].getTime()}_${lastRow.id}` : null };
}
