<resources>
    <color name="background">#0F1415</color>
    <color name="link">#3DDBC9</color>
</resources>
