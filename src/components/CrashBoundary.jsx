import PropTypes from 'prop-types';
import { Component } from 'react';
import Page from './Page.jsx';
import PageScroll from './PageScroll.jsx';
import StateCard from './StateCard.jsx';

/** Catches a render error and offers to remount its children. */
class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page>
        {this.props.header}
        <PageScroll endsAt="tabBar">
          <StateCard
            title="Something went wrong"
            message="This screen couldn't be shown. Your saved rounds and bookings are not affected."
            action={{
              label: 'Try again',
              icon: 'refresh',
              onPress: () => this.setState({ hasCrashed: false }),
            }}
          />
        </PageScroll>
      </Page>
    );
  }
}

CrashBoundary.propTypes = { header: PropTypes.node, children: PropTypes.node.isRequired };

export default CrashBoundary;
