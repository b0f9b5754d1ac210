import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270106 });

// Hermes lacks these, so code that leans on them should fail here too.
delete Intl.Segmenter;
delete Array.prototype.toSorted;
