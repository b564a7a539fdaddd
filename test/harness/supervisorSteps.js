import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createProvisionalNumber } from '../../src/domain/provisionalNumber';
import { createIssue } from '../fixtures/records';
import { issueOnServer } from './documentSteps';
import { openOverview } from './importSteps';

/** From Sign-in. `entry` is a key of `overview:manage`. */
export async function openManagement(app, entry) {
  await app.signIn('supervisor');
  await openOverview(app);
  await app.pressRow(
    new RegExp(`^${app.t(`overview:manage.${entry}.title`)}.`),
  );
}

/** From Sign-in. `entry` is a key of `overview:attention`. */
export async function openAttentionList(app, entry) {
  await app.signIn('supervisor');
  await openOverview(app);
  await app.pressRow(app.t(`overview:attention.${entry}.title`));
}

/** From Officers and back to it. */
export async function inviteOfficer(app, { fullName, email, badgeNo }) {
  await app.press(app.t('officer:list.invite'));
  await app.fill(app.t('officer:fields.fullName'), fullName);
  await app.fill(app.t('officer:fields.email'), email);
  await app.fill(app.t('officer:fields.badgeNo'), badgeNo);
  await app.press(app.t('officer:form.sendInvitation'));
}

/** Invites "Officer 1" to "Officer `officerCount`" through the API. */
export async function createOfficers(server, officerCount) {
  for (let number = 1; number <= officerCount; number++) {
    await server.request('supervisor', 'POST', '/officers', {
      id: randomUUID(),
      fullName: `Officer ${number}`,
      email: `officer${number}@aplomb.test`,
      badgeNo: `C-${1000 + number}`,
      role: 'control',
    });
  }
}

/** Posts a Work Stoppage Order as a control officer, which the server refuses. */
export async function createRefusal(server, property) {
  await expect(
    issueOnServer(server, 'control', property, {
      type: 'stoppage',
      observations: 'Concrete is being poured on the third storey.',
    }),
  ).rejects.toThrow('403');
}

/** Issues a Warning from a phone whose clock is two hours ahead. */
export async function issueWithClockSkew(server, property) {
  const { token } = await server.getSession('control');
  const response = await fetch(`${server.url}/summonses`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'X-Sent-At': new Date(Date.now() + 2 * 60 * 60 * 1000).toISOString(),
    },
    body: JSON.stringify({
      ...createIssue(property).content,
      id: randomUUID(),
      propertyId: property.id,
      type: 'warning',
      provisionalNumber: createProvisionalNumber(),
      issuedAt: new Date().toISOString(),
    }),
  });
  return response.json();
}
