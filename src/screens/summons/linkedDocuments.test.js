import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeApi } from '../../../test/fakeApi/createFakeApi';
import { createIssue } from '../../../test/fixtures/records';
import { renderSignedIn } from '../../../test/support/renderSignedIn';
import { startApp } from '../../../test/support/startApp';
import { LiftingFormScreen } from './LiftingFormScreen';
import { SummonsFormScreen } from './SummonsFormScreen';

const Stack = createStackNavigator();

let app;
let property;

beforeEach(async () => {
  const api = createFakeApi();
  property = api.addProperty();
  app = await startApp(api, 'sworn');
});

function PreviewedContent({ route }) {
  return <Text testID="content">{JSON.stringify(route.params.content)}</Text>;
}

function renderForm(FormScreen, params) {
  return renderSignedIn(
    app,
    <NavigationContainer>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
      >
        <Stack.Screen
          name="Form"
          component={FormScreen}
          initialParams={{ propertyId: property.id, ...params }}
        />
        <Stack.Screen name="DocumentPreview" component={PreviewedContent} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const issueSummons = fields =>
  app.actions.issueDocument(createIssue(property, fields));

async function previewForm() {
  await userEvent.press(await screen.findByRole('button', { name: 'Preview' }));
  return JSON.parse((await screen.findByTestId('content')).props.children);
}

test('an escalation is ready to preview as the next type, linked to its summons', async () => {
  const notice = await issueSummons({
    type: 'notice',
    reasons: ['setback'],
    recipientName: 'Horizon Homes',
  });
  await renderForm(SummonsFormScreen, { escalatedSummonsId: notice.id });

  const actual = await previewForm();

  expect(actual).toMatchObject({
    type: 'stoppage',
    escalatedSummonsId: notice.id,
    reasons: ['setback'],
    recipientName: 'Horizon Homes',
  });
});

test('a lifting names the order that it lifts', async () => {
  const stoppage = await issueSummons({ type: 'stoppage' });
  await renderForm(LiftingFormScreen, { liftedSummonsId: stoppage.id });
  await userEvent.paste(
    await screen.findByPlaceholderText(/a permit has been granted/),
    'A permit was granted.',
  );

  const actual = await previewForm();

  expect(actual).toMatchObject({
    type: 'lifting',
    liftedSummonsId: stoppage.id,
    reasonText: 'A permit was granted.',
  });
});

test('a second correction of a summons reopens the draft of the first', async () => {
  const warning = await issueSummons();
  const { draft } = createIssue(property);
  await app.actions.saveDraft({
    ...draft,
    values: {
      correctedDocumentId: warning.id,
      recipientName: 'Camille Leroux',
    },
  });
  await renderForm(SummonsFormScreen, { correctedDocumentId: warning.id });

  const actual = await previewForm();

  expect(actual).toMatchObject({
    id: draft.id,
    recipientName: 'Camille Leroux',
  });
});

test("a draft's reason that the settings no longer have is left out", async () => {
  const { draft } = createIssue(property);
  await app.actions.saveDraft({
    ...draft,
    values: { reasons: ['removed', 'setback'], recipientName: 'Camille Roux' },
  });
  await renderForm(SummonsFormScreen, { draftId: draft.id });

  const actual = await previewForm();

  expect(actual.reasons).toEqual(['setback']);
});
