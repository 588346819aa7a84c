import { randomUUID } from 'node:crypto';

export function buildProfile(values = {}) {
  return {
    id: 'employee-1',
    name: 'Sam Rivière',
    email: 'sam@ridgecap.example',
    phone: '+33 6 39 98 00 12',
    role: 'field',
    team: 'North',
    photoUrl: null,
    active: true,
    emailDigestEnabled: true,
    ...values,
  };
}

export function buildCompany(values = {}) {
  return {
    name: 'Ridgecap Roofing',
    timeZone: 'Europe/Paris',
    address: '12 Depot Lane, Lyon',
    lat: 45.76,
    lng: 4.83,
    workingDays: [1, 2, 3, 4, 5],
    workdayStart: '08:00',
    workdayEnd: '17:00',
    ...values,
  };
}

/** An access token issued now for 15 minutes, and a refresh token. */
export function buildTokens(employeeId = 'employee-1') {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = { sub: employeeId, jti: randomUUID(), iat: issuedAt, exp: issuedAt + 900 };
  return {
    accessToken: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`,
    refreshToken: randomUUID(),
  };
}
