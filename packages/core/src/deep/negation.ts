import { opening } from './words';

const NOT = 'not|cannot|(?:is|are|was|were|do|does|did|wo|ca|could|should|would|must|ai)nt';

/** Rules out the wish that follows. */
export const NEGATION = opening(
  [
    `(?:${NOT}|never|no)(?: really| been| much of)*(?: an?)?(?: big| huge| great)? fans? of`,
    `(?:${NOT}) (?:stand|bear|face|handle|stomach|take|abide)`,
    NOT,
    'no|nothing|never|non|none|neither|nor|zero|without|except|excluding|exclude|minus',
    'avoid(?:s|ing)?|skip|forget|spare (?:me|us)|(?:leave|rule) out|(?:steer|stay|keep) (?:clear of|away from)',
    '(?:hate|dislike|loathe|despise)[sd]?|detests?|allergic to',
    '(?:sick|tired|bored|fed up|done) (?:of|with)|had enough(?: of)?|enough (?:of|with)|too (?:many|much)',
    'anything but|(?:other |rather )?than|instead of|(?:apart|aside) from|besides|less|fewer',
  ].join('|'),
);

/** Rules out the wish before it, as in "horror is out". */
export const LATE_NEGATION = opening(
  '(?:(?:films?|movies?|shows?|books?|novels?|stuff) )?' +
    '(?:excluded|(?:bores?|scares?|annoys?) (?:me|us)|' +
    '(?:is|are) (?:out(?! (?:on|in|now|this))|off the table|banned|boring|a no(?: go| no)?)|' +
    `(?:(?:is|are|do|does) )?(?:just |really )?(?:${NOT})(?: really)? ` +
    '(?:(?:my|our|his|her) (?:thing|cup of tea|taste|style)|(?:work |do it )?for (?:me|us)|an option|allowed))',
);

/** Words that stand between a negation and what it rules out, as in "I don't fancy a romance". */
export const CARRIES_NEGATION = opening(
  'fancy|care|keen|interested|particularly|especially|usually|normally|exactly|overly|bothered|' +
    'contain(?:s|ing)?|includ(?:es?|ing)|involves?|last(?:s|ing)?|run(?:s|ning)?|sit through|deal|cope|' +
    '\\S+(?= n?or )',
);
