import { zodResolver } from '@hookform/resolvers/zod';
import { linkPasswordSchema } from '@waxmark/core/inputs';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useDraft, useDraftActions, usePublishReadiness, useSession } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Mark } from '../../ui/Mark.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Sheet } from '../../ui/Sheet.jsx';
import { Text } from '../../ui/Text.jsx';
import { FreeLinkTerms } from './FreeLinkTerms.jsx';
import { LabelSummary } from './LabelSummary.jsx';
import { ProLinkOptions } from './ProLinkOptions.jsx';
import { SealingProgress } from './SealingProgress.jsx';

// Pasting can add these. The owner cannot see them in the masked field, and cannot change the password later.
const OUTER_INVISIBLE_CHARACTERS = /^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu;
const trimmedPasswordSchema = z.preprocess((text) => text.replace(OUTER_INVISIBLE_CHARACTERS, ''), linkPasswordSchema);

const FORM_SCHEMAS = {
    free: z.object({}),
    pro: z.discriminatedUnion('hasPassword', [
        z.object({ hasPassword: z.literal(false), permanent: z.boolean() }),
        z.object({ hasPassword: z.literal(true), permanent: z.boolean(), password: trimmedPasswordSchema }),
    ]),
};

export function PublishScreen({ navigation, route }) {
    const { recordId } = route.params;
    const { tier } = useSession();
    const { draft, error: draftError } = useDraft(recordId);
    const readiness = usePublishReadiness(recordId);
    const { publishDraft } = useDraftActions();
    const [title] = useState(draft?.title);
    const [isSealing, setIsSealing] = useState(false);
    const [publishError, setPublishError] = useState(null);
    const [link, setLink] = useState(null);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(FORM_SCHEMAS[tier]),
        defaultValues: { hasPassword: false, password: '', permanent: false },
    });

    useEffect(() => {
        if (link) {
            replaceEditor(navigation, { name: 'Published', params: { recordId, link } });
        }
    }, [link, navigation, recordId]);

    async function sealRecord({ hasPassword = false, password, permanent }) {
        Keyboard.dismiss();
        setPublishError(null);
        setIsSealing(true);
        try {
            const { verdict, sealHash, url, expiresAt } = await publishDraft(recordId, { password, permanent });
            setLink({ verdict, sealHash, url, expiresAt, hasPassword, title });
        } catch (error) {
            setPublishError(error);
            setIsSealing(false);
        }
    }

    const sheetProps = { title: 'Seal and publish', onClose: () => navigation.goBack() };
    if (isSealing) {
        return <SealingProgress isPending={!link} />;
    }

    // After a lost reply the draft may turn out to be published, and sealing again is what returns its link.
    const isAwaitingLink = draft === null && publishError?.code === 'publish-unconfirmed';
    if (publishError?.code === 'already-published' || (draftError?.code === 'record-published' && !isAwaitingLink)) {
        const viewRecord = () => replaceEditor(navigation, { name: 'RecordDetail', params: { recordId } });
        return (
            <Sheet {...sheetProps} footer={<Button label="View record" onPress={viewRecord} />}>
                <Notice
                    tone="warning"
                    message="This record was already published by an earlier try. Check its password and expiry before you share it."
                />
            </Sheet>
        );
    }

    const blocker = isAwaitingLink ? null : (draftError ?? readiness.blocker);
    const footer = (
        <Button
            label="Seal record"
            leading={!blocker && <Mark size={22} discColor="onBrand" letterColor="brand" />}
            isDisabled={Boolean(blocker)}
            onPress={handleSubmit(sealRecord)}
        />
    );
    return (
        <Sheet {...sheetProps} footer={footer}>
            {publishError && <Notice tone="error" message={publishError.message} />}
            {blocker && blocker.code !== publishError?.code && <Notice tone="warning" message={blocker.message} />}
            <Text color="secondaryText">
                Once sealed, nothing in this record can be edited. You can delete it at any time.
            </Text>
            {draft && <LabelSummary {...readiness} />}
            {tier === 'pro' ? <ProLinkOptions control={control} /> : <FreeLinkTerms />}
        </Sheet>
    );
}

/** Replaces this sheet and the Editor with `route`, so that going back from it leads to Records. */
function replaceEditor(navigation, route) {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, route] });
}
