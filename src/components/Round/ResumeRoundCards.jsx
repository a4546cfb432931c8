// TODO: implement.
const ResumeRoundCards = () => null;

export default ResumeRoundCards;
