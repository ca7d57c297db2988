import axios from 'axios';

import accounts from '../../accounts.json';
import { type LocationState, useDeviceState } from '../deviceState';
import { fakeDeviceInfo, fakeTokenStorage } from '../fakes/storage';

const LOCATION_LABELS: Record<LocationState, string> = {
  available: 'Allowed',
  permissionDenied: 'Permission denied',
  servicesDisabled: 'Switched off',
  timeout: 'No fix',
};

async function switchAccount(apiBaseUrl: string, email: string): Promise<void> {
  const password = accounts.find(account => account.email === email)?.password;
  const response = await axios.post(`${apiBaseUrl}/auth/login`, {
    email,
    password,
    deviceId: await fakeDeviceInfo.getDeviceId(),
  });
  await fakeTokenStorage.writeTokens(JSON.stringify(response.data));
  window.location.assign('/');
}

export function Controls({ apiBaseUrl }: { apiBaseUrl: string }) {
  const { isOnline, locationState, areNotificationsAllowed } = useDeviceState();
  return (
    <aside className="controls">
      <h1>Scrapline preview</h1>
      <label>
        Account
        <select defaultValue="" onChange={({ target }) => switchAccount(apiBaseUrl, target.value)}>
          <option disabled value="">
            Switch to…
          </option>
          {accounts.map(({ email, name, role }) => (
            <option key={email} value={email}>
              {name} ({role})
            </option>
          ))}
        </select>
      </label>
      <label>
        Network
        <select
          value={isOnline ? 'online' : 'offline'}
          onChange={({ target }) => useDeviceState.setState({ isOnline: target.value === 'online' })}
        >
          <option value="online">Connected</option>
          <option value="offline">No signal</option>
        </select>
      </label>
      <label>
        Location
        <select
          value={locationState}
          onChange={({ target }) => useDeviceState.setState({ locationState: target.value as LocationState })}
        >
          {Object.entries(LOCATION_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Notifications
        <select
          value={areNotificationsAllowed ? 'allowed' : 'denied'}
          onChange={({ target }) =>
            useDeviceState.setState({ areNotificationsAllowed: target.value === 'allowed' })
          }
        >
          <option value="allowed">Allowed</option>
          <option value="denied">Permission denied</option>
        </select>
      </label>
    </aside>
  );
}
