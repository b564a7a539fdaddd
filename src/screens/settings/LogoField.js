import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  Button,
  ButtonRow,
  FieldCard,
  useField,
  useSheets,
} from '../../components';
import { createId } from '../../domain/id';
import { useWorkspace } from '../../hooks/useWorkspace';
import { renderLogo } from '../../imaging/renderLogo';
import { radius } from '../../theme';

const MIME_TYPES = ['image/png', 'image/jpeg'];

/** Resolves to the chosen image as a PNG data URL, or null if the picker was cancelled. */
async function pickLogo({ services, directory }) {
  const { documentPicker, files, graphics } = services;
  const file = await documentPicker.pickFile({ mimeTypes: MIME_TYPES });
  if (!file) {
    return null;
  }
  const path = `${directory}/logo-${createId()}`;
  try {
    await files.importFile(file.uri, path);
    return renderLogo(graphics, await files.readBytes(path));
  } finally {
    await files.remove(path);
  }
}

export function LogoField({ name }) {
  const { t } = useTranslation('settings');
  const sheets = useSheets();
  const workspace = useWorkspace();
  const { value: logoUrl, onChange, error } = useField({ name });

  async function chooseLogo() {
    try {
      onChange((await pickLogo(workspace)) ?? logoUrl);
    } catch {
      await sheets.showFailure({
        title: t('logo.unreadableTitle'),
        message: t('logo.unreadableMessage'),
      });
    }
  }

  return (
    <FieldCard
      icon="image-outline"
      label={t('logo.label')}
      hint={t('logo.hint')}
      error={error}
    >
      {logoUrl && (
        <Image
          aria-label={t('logo.label')}
          source={{ uri: logoUrl }}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      <ButtonRow>
        {logoUrl && (
          <Button
            variant="outline"
            tone="danger"
            isCompact
            label={t('common:actions.remove')}
            onPress={() => onChange(null)}
          />
        )}
        <Button
          variant="outline"
          isCompact
          label={t(logoUrl ? 'logo.replace' : 'logo.choose')}
          onPress={chooseLogo}
        />
      </ButtonRow>
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  // Paper is white in both themes.
  logo: { height: 96, borderRadius: radius.input, backgroundColor: 'white' },
});
