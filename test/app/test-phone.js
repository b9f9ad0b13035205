import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { createElement } from 'react';

import { ServicesProvider, useSession } from '../../app/src/state/index.js';
import { createSavedSession } from '../../app/src/storage/saved-session.js';
import { createMemoryServer } from '../memory-server/memory-server.js';
import { buildSessionReply } from '../memory-server/replies.js';
import { createFakeDevice } from './fake-device.js';
import { createFakeKeyValueStore } from './fake-key-value-store.js';
import { createFakeNetwork } from './fake-network.js';
import { createDeviceSpies, createFakeBilling, createFakeGoogle } from './fake-services.js';
import { createOtherPhone } from './other-phone.js';

function SignedInOnly({ children }) {
    return useSession().status === 'signed-in' ? children : null;
}

/**
 * Returns a fresh installation with its own memory server and one account, and points axios and AsyncStorage at it.
 * Render `<App {...phone.props} />`, or any component with `{ wrapper: phone.Wrapper }`.
 */
export async function createTestPhone({ tier = 'free', isSignedIn = true } = {}) {
    const server = createMemoryServer();
    const network = createFakeNetwork(server);
    const device = { ...createFakeDevice(network), ...createDeviceSpies() };
    const keyValueStore = createFakeKeyValueStore(device);
    axios.defaults.adapter = network.sendAxiosRequest;
    Object.assign(AsyncStorage, keyValueStore);

    const credentials = { email: 'tenant@example.com', password: 'correct horse battery' };
    const user = server.database.createUser({ ...credentials, tier, displayName: 'Test Tenant' });
    if (isSignedIn) {
        await createSavedSession({ device, keyValueStore }).save(buildSessionReply(server.database, user));
    }

    const props = { apiUrl: server.origin, device, google: createFakeGoogle(), billing: createFakeBilling() };
    function Wrapper({ children }) {
        return createElement(ServicesProvider, props, createElement(SignedInOnly, null, children));
    }

    const otherPhone = createOtherPhone(server, user);
    const { publishRecord } = otherPhone;
    return { ...props, props, Wrapper, server, network, keyValueStore, user, credentials, otherPhone, publishRecord };
}
