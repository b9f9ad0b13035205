import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@waxmark/core';
import { createTestPhone } from '@waxmark/test/app/test-phone.js';

import { useBillingActions, useDraftActions, useRecordActions, useRecords } from '../index.js';

let phone;

beforeEach(async () => {
    jest.useFakeTimers();
    phone = await createTestPhone();
});

async function renderRecords(searchText = '') {
    const useList = (text) => ({
        ...useRecords(text),
        ...useDraftActions(),
        ...useRecordActions(),
        ...useBillingActions(),
    });
    const view = renderHook(useList, { wrapper: phone.Wrapper, initialProps: searchText });
    await waitFor(() => expect(view.result.current.isLoading).toBe(false));
    const getTitles = () => view.result.current.records.map((record) => record.title);
    return { ...view, getTitles };
}

async function publishRecords(titles) {
    for (const title of titles) {
        await phone.publishRecord({ title, items: [{ text: 'Delivered.' }] });
        jest.advanceTimersByTime(1000);
    }
}

it('a draft made offline is listed above the older records', async () => {
    await publishRecords(['Parcel 1']);
    const { result, getTitles } = await renderRecords();

    await act(async () => {
        phone.device.setOnline(false);
        const recordId = await result.current.createDraft();
        await result.current.setTitle(recordId, 'Parcel 2');
        await result.current.addNote(recordId, 'Left at the door.');
    });

    expect(getTitles()).toEqual(['Parcel 2', 'Parcel 1']);
    expect(result.current.records[0]).toMatchObject({ status: 'draft', itemCount: 1, waitingCount: 1 });
});

it('further pages load on request', async () => {
    await publishRecords(Array.from({ length: 35 }, (_, index) => `Parcel ${index}`));
    const { result } = await renderRecords();
    expect(result.current.records).toHaveLength(30);

    await act(() => result.current.loadMore());

    await waitFor(() => expect(result.current.records).toHaveLength(35));
});

it('a search finds a record beyond the loaded pages', async () => {
    await publishRecords(['Café hand-over', ...Array.from({ length: 30 }, (_, index) => `Parcel ${index}`)]);
    const { rerender, getTitles } = await renderRecords();

    rerender('cafe');

    await waitFor(() => expect(getTitles()).toEqual(['Café hand-over']));
});

describe('offline after a restart', () => {
    beforeEach(async () => {
        await publishRecords(['Parcel 1', 'Sofa']);
        (await renderRecords()).unmount();
        phone.device.setOnline(false);
    });

    it('the list opens from its last copy', async () => {
        const { result, getTitles } = await renderRecords();

        await waitFor(() => expect(result.current.error?.code).toBe('unreachable'));
        expect(getTitles()).toEqual(['Sofa', 'Parcel 1']);
    });

    it('the last copy can be searched', async () => {
        const { getTitles } = await renderRecords('sofa');

        expect(getTitles()).toEqual(['Sofa']);
    });

    it('the list reloads when the connection returns', async () => {
        const { getTitles } = await renderRecords();
        await act(() => publishRecords(['Parcel 2']));

        await act(async () => phone.device.setOnline(true));

        await waitFor(() => expect(getTitles()).toEqual(['Parcel 2', 'Sofa', 'Parcel 1']));
    });
});

it('an upgrade shows an expired link as open again', async () => {
    await publishRecords(['Sofa']);
    phone.server.advanceClock(91 * DAY_MS);
    const { result } = await renderRecords();
    expect(result.current.records[0].status).toBe('expired');
    phone.server.database.listRecords(phone.user)[0].expiresAt = new Date(Date.now() + 456 * DAY_MS);

    await act(() => result.current.purchasePlan('monthly'));

    await waitFor(() => expect(result.current.records[0].status).toBe('published'));
});

it('a deleted record leaves the list and its last copy', async () => {
    const { id, slug } = await phone.publishRecord({ title: 'Sofa' });
    const { result, getTitles } = await renderRecords();
    const readDisk = () => [...phone.keyValueStore.rows.values()].join();
    expect(readDisk()).toContain(slug);

    await act(() => result.current.deleteRecord(id));

    await waitFor(() => expect(getTitles()).toEqual([]));
    expect(readDisk()).not.toMatch(new RegExp(`${slug}|${id}|Sofa`));
});
