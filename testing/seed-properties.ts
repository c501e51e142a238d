import fc from 'fast-check';

// A fixed seed, so that a property that fails here fails the same way everywhere.
fc.configureGlobal({ seed: 20270105 });
