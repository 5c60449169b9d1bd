import { expect, type Page } from '@playwright/test';
import type { TestRecords } from '@tracker/core/testing';
import type { Backend } from '@tracker/server/testing';

import { AppPage } from './AppPage';

/** One device's account screens, with the mailbox that its sign-in codes go to. */
export class AccountPage extends AppPage {
  constructor(
    page: Page,
    private readonly smtp: Backend['smtp'],
  ) {
    super(page);
  }

  async requestCode(email: string) {
    await this.getTextbox('Email').fill(email);
    await this.getButton('Send code').click();
  }

  async submitCode(code: string) {
    await this.getTextbox('Code').fill(code);
    await this.getButton('Sign in').click();
  }

  /** Completes the Sign in screen, which must be open. */
  async completeSignIn(email: string) {
    await this.requestCode(email);
    await expect(this.getTextbox('Code')).toBeVisible();
    await this.submitCode(this.smtp.readCode(email));
    await expect(this.getTextbox('Code')).toBeHidden();
  }

  async signIn(email: string) {
    await this.selectTab('Settings');
    await this.getSection('Backup and sync').getByRole('button', { name: 'Sign in' }).click();
    await this.completeSignIn(email);
  }

  /** Opens Settings on a device that holds `records`, and backs them up to an empty account. */
  async openBackedUp(records: TestRecords, email: string) {
    await this.open('/settings', records);
    await this.signIn(email);
    await this.expectSynced();
  }

  async expectSynced() {
    await expect(this.getText('Everything is synced')).toBeVisible();
  }

  async repeatNewestPlay() {
    await this.selectTab('Plays');
    await expect(this.getHeading('Plays')).toBeVisible();
    await this.getButton('Play again').click();
    await this.getButton('Save').click();
    await expect(this.getSection('Result')).toBeVisible();
  }

  getPlayRows(gameNamePattern: string) {
    return this.getButton(new RegExp(gameNamePattern));
  }
}
