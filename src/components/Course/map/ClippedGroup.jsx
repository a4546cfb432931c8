import PropTypes from 'prop-types';
import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

/** Draws `children` only inside `path`. */
const ClippedGroup = ({ path, children }) => {
  const clipId = useId();
  if (!path) return null;
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} clipRule="nonzero" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`} clipRule="nonzero">
        {children}
      </G>
    </G>
  );
};

ClippedGroup.propTypes = { path: PropTypes.string.isRequired, children: PropTypes.node.isRequired };

export default ClippedGroup;
