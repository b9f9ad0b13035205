import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { decideVerdict, describeProblem } from '@waxmark/core';

import { ItemRow } from '../../ui/items/ItemRow.jsx';
import { Notice } from '../../ui/Notice.jsx';

/** One item of a check's result. An item with a problem is named and withheld, with no label. */
export function CheckedItem({ item, onPress }) {
    const { position } = item;

    if (item.problem) {
        const problem = { code: item.problem, position };
        const tone = decideVerdict([problem]) === 'tampered' ? 'error' : 'warning';
        return <Notice tone={tone} icon={faEyeSlash} message={`${describeProblem(problem)} It is not shown.`} />;
    }
    return <ItemRow item={item} index={position} onPress={onPress} />;
}
