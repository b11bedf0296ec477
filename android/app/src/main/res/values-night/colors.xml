<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run icons`. -->
<resources>
    <color name="paper">#14171E</color>
    <color name="accent">#9DB4F0</color>
</resources>
