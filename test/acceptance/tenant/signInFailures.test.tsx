import { screen } from '@testing-library/react-native';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';

test.each([
  [65001, 'Missing role-management permission or admin consent', /grant admin consent/],
  [50020, 'Wrong tenant', /Check the tenant ID and the cloud/],
  [700016, 'The app registration doesn’t match', /Check the client ID/],
  [50105, 'You aren’t assigned to this app', /assign you under Enterprise applications/],
  [530003, 'Blocked by Conditional Access', /Enterprise SSO plug-in/],
])('AADSTS%i shows "%s" and what to do', async (aadstsNumber, expectedTitle, expectedAdvice) => {
  const signInError = { error: 'access_denied', description: `AADSTS${aadstsNumber}: Refused.` };
  await renderApp({ installation: 'configured', settings: { signInError } });

  await pressButton('Sign in');

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByText(expectedAdvice)).toHaveTextContent(/Microsoft says: Refused\.$/);
});
