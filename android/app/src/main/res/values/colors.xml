<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run icons`. -->
<resources>
    <color name="paper">#FFFFFF</color>
    <color name="accent">#27448C</color>
</resources>
