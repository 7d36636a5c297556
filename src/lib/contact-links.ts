import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { showToast } from './toast';

function openContactUrl(url: string): void {
  openURL(url).catch(() => showToast('error', t('common.noContactApp')));
}

export function openMailApp(email: string): void {
  // An unencoded "?" or "&" in the address would add headers to the message.
  openContactUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
}

export function openPhoneApp(phone: string): void {
  openContactUrl(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
