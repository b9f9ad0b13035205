import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';

import { useRecordActions } from '../../state/index.js';
import { ListCard } from '../../ui/ListCard.jsx';
import { ListRow } from '../../ui/ListRow.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Section } from '../../ui/Section.jsx';
import { useAction } from '../../ui/use-action.js';

const EXPORTS = [
    { format: 'pdf', icon: faFileLines, label: 'PDF report', hint: 'To print or add to a claim' },
    { format: 'zip', icon: faFileZipper, label: 'Originals and proof (ZIP)', hint: 'Every file, with its seal' },
];

export function ExportSection({ recordId, isSealed }) {
    const { shareExport } = useRecordActions();
    const sharing = useAction((format) => shareExport(recordId, format));
    return (
        <Section title="Share a copy">
            <ListCard>
                {EXPORTS.map(({ format, ...rowProps }) => (
                    <ListRow
                        key={format}
                        {...rowProps}
                        trailingIcon={faArrowUpFromBracket}
                        isBusy={sharing.isPending && sharing.variables === format}
                        isDisabled={!isSealed || (sharing.isPending && sharing.variables !== format)}
                        onPress={() => sharing.mutate(format)}
                    />
                ))}
            </ListCard>
            {sharing.isError && <Notice tone="error" message={sharing.error.message} />}
        </Section>
    );
}
