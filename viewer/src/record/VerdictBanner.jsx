import { faCircleCheck, faTriangleExclamation } from '@fortawesome/free-solid-svg-icons';
import { canShowRecord, formatCount } from '@waxmark/core';

import { Banner } from '../ui/Banner.jsx';
import { Icon } from '../ui/Icon.jsx';
import { describeIntactRecord, describeMatchingItems, listProblems } from './result-wording.js';

const MAX_LISTED_PROBLEMS = 3;

/** `result.verdict` is `sealed` or `tampered`. */
export function VerdictBanner({ result }) {
    if (result.verdict === 'sealed') {
        return (
            <Banner variant="sealed" symbol={<Icon icon={faCircleCheck} />} title="SEALED">
                <p>{describeIntactRecord(result.items.length)}</p>
            </Banner>
        );
    }

    const items = canShowRecord(result) ? result.items : [];
    const problems = listProblems(result.problems);
    const unlistedCount = problems.length - MAX_LISTED_PROBLEMS;
    return (
        <Banner variant="tampered" symbol={<Icon icon={faTriangleExclamation} />} title="TAMPERED">
            <p>
                {problems.slice(0, MAX_LISTED_PROBLEMS).map(({ text, position }) => (
                    <span key={text}>
                        <ProblemSentence text={text} item={items[position]} />{' '}
                    </span>
                ))}
                {unlistedCount > 0 && `${formatCount(unlistedCount, 'more problem')} found. `}
                {describeMatchingItems(items)}
            </p>
        </Banner>
    );
}

/** Links the item's name to its card, if `text` starts with it. */
function ProblemSentence({ text, item }) {
    const itemName = item && `Item ${item.position + 1}`;
    if (!item || !text.startsWith(itemName)) {
        return text;
    }
    return (
        <>
            <a href={`#item-${item.position + 1}`}>{itemName}</a>
            {text.slice(itemName.length)}
        </>
    );
}
