import { atom } from 'nanostores';
import { useEffect } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useStore } from '@/utils/useStore';
import { Text } from './Text';

const WEB_ADDRESS = /^https?:\/\//i;
// The library would take these as part of an address.
const BEFORE_PUNCTUATION = /(?=[«»„“”…])/;

// Fetched when a text first needs it, to keep it out of the first script. Until then text is plain.
const linkify = atom(null);
const load = () => import('linkifyjs').then(linkify.set, () => {});

const opening = (href) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(href) };

/** A person's text, in which http and https addresses open with a tap. Takes the props of Text. */
export function LinkedText({ children: text, ...props }) {
  const mayHoldLink = text.includes('://');
  const library = useStore(linkify);
  useEffect(() => {
    if (mayHoldLink && !library) load();
  }, [mayHoldLink, library]);

  const draw = (token, index) =>
    token.isLink && WEB_ADDRESS.test(token.toString()) ? (
      <Text
        key={index}
        role="link"
        variant={props.variant}
        tone="link"
        style={styles.link}
        {...opening(token.toString())}
      >
        {token.toString()}
      </Text>
    ) : (
      token.toString()
    );

  return (
    <Text {...props}>
      {mayHoldLink && library
        ? text
            .split(BEFORE_PUNCTUATION)
            .flatMap((part) => library.tokenize(part))
            .map(draw)
        : text}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
