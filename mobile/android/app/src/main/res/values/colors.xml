<resources>
    <color name="background">#FFFFFF</color>
    <color name="link">#0B6E6B</color>
    <color name="primary">#3DDBC9</color>
</resources>
