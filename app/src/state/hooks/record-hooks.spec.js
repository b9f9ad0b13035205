import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestPhone } from '@waxmark/test/app/test-phone.js';

import { useRecordCheck } from '../index.js';

let phone;
let recordId;
let check;

beforeEach(async () => {
    jest.useFakeTimers();
    phone = await createTestPhone();
    recordId = (await phone.publishRecord()).id;
    check = renderHook(() => useRecordCheck(recordId), { wrapper: phone.Wrapper }).result;
    await waitFor(() => expect(check.current.result.verdict).toBe('sealed'));
});

it('a new check finds a change made since the last one', async () => {
    phone.server.tamperWithItem(recordId, 1);

    await act(() => check.current.recheck());

    await waitFor(() => expect(check.current.result.problems).toEqual([{ code: 'item-changed', position: 1 }]));
});

it('the last verdict is not shown while a new check runs', async () => {
    phone.server.setMode('slow');

    check.current.recheck();

    await waitFor(() => expect(check.current).toMatchObject({ isChecking: true, result: null }));
});

it('offline there is no verdict, until the connection returns', async () => {
    await act(async () => phone.device.setOnline(false));
    await act(() => check.current.recheck());
    await waitFor(() => expect(check.current).toMatchObject({ result: null, error: { code: 'unreachable' } }));

    await act(async () => phone.device.setOnline(true));

    await waitFor(() => expect(check.current.result.verdict).toBe('sealed'));
});

it('a server that says sealed over a swapped note is not believed', async () => {
    phone.network.setInterceptor(async (request, forward) => {
        const reply = await forward(request);
        return { ...reply, body: reply.body.replace('Keys left', 'No keys left') };
    });

    await act(() => check.current.recheck());

    await waitFor(() => expect(check.current.result).toMatchObject({ verdict: 'tampered', downloads: null }));
});
