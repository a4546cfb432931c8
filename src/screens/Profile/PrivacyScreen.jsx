import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import TopBar from '../../components/TopBar.jsx';
import { ROUTES } from '../../constants/routes.constants.js';
import { layoutStyles } from '../../styles/layout.styles.js';

const SECTIONS = [
  {
    icon: 'cellphone-lock',
    title: 'What stays on this phone',
    body: "Your rounds, scores, position and photos. They're never sent to the club, and go elsewhere only when you share them. Your details stay here too until you sign in.",
  },
  {
    icon: 'account-box-outline',
    title: 'What the club keeps',
    body: 'Once you sign in: your name, e-mail address, bookings and their notes, your notification choice, and your phone number and handicap index if you give them.',
  },
  {
    icon: 'email-outline',
    title: 'What the club sends',
    body: 'Sign-in codes and news of your own bookings. It announces new events only if you turn on event notifications, and each announcement has an unsubscribe link.',
  },
  {
    icon: 'delete-outline',
    title: 'Erasing your details',
    body: 'Delete account, in Profile, cancels your upcoming bookings and erases your details at the club. Marram has no adverts and no tracking.',
  },
];

const PrivacyScreen = () => {
  const navigation = useNavigation();
  return (
    <Page>
      <TopBar title="Privacy" />
      <PageScroll>
        {SECTIONS.map(({ icon, title, body }) => (
          <Card key={title} style={layoutStyles.stack}>
            <View style={layoutStyles.row}>
              <Icon name={icon} size={22} color="accent" />
              <AppText role="heading" variant="bodyStrong" style={layoutStyles.fill}>
                {title}
              </AppText>
            </View>
            <AppText variant="small" color="inkSecondary">
              {body}
            </AppText>
          </Card>
        ))}
        <ActionButton
          label="Contact the club"
          mode="text"
          onPress={() => navigation.navigate(ROUTES.CLUB)}
        />
      </PageScroll>
    </Page>
  );
};

export default PrivacyScreen;
